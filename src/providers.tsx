import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { Services } from "./services/services";
import { ServicesContext } from "./services/services-context";
import { createAppStore } from "./state/store";
import { StoreContext } from "./state/use-store";
import { FONTS } from "./ui/fonts";
import { PaletteProvider } from "./ui/palette";

void SplashScreen.preventAutoHideAsync();

interface Props {
  readonly services: Services;
  readonly children: ReactNode;
}

/** Creates the store from `services`, and renders `children` once the book and fonts have loaded. */
export function Providers({ services, children }: Props) {
  const [store] = useState(() => createAppStore(services));
  const [isBookLoaded, setIsBookLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isBookLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const { loadBook } = store.getState();
    void loadBook().then(() => setIsBookLoaded(true));
    return services.storage.addChangeListener?.(() => void loadBook());
  }, [services, store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StoreContext value={store}>
            {isReady && <PaletteProvider>{children}</PaletteProvider>}
          </StoreContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
