import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface Props {
  /** `scroll` and `column` limit the content width. Only `scroll` provides a scroll view. */
  readonly layout?: "scroll" | "column" | "wide";
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** Omits the bottom safe area inset, which the tab bar applies. */
  readonly isAboveTabs?: boolean;
  readonly children: ReactNode;
}

/** Handles safe area insets, keyboard avoidance and scrolling. */
export function Screen({ layout = "scroll", header, footer, isAboveTabs, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingRight: right, paddingLeft: left };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={layout !== "scroll" && !isAboveTabs}
      style={styles.fill}
    >
      <View
        role="main"
        className="flex-1 items-center bg-background"
        style={[padding, !isAboveTabs && { paddingBottom: bottom }]}
      >
        <View className={`w-full flex-1 ${layout === "wide" ? "" : "max-w-column"}`}>
          {header}
          {layout === "scroll" ? (
            <KeyboardAwareScrollView
              bottomOffset={72}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
            >
              <View className="grow gap-4 px-4 pt-1 pb-4">{children}</View>
            </KeyboardAwareScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? <View className="gap-2 px-4 py-2.5">{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
