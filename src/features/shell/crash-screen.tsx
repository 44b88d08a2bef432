import type { ErrorBoundaryProps } from "expo-router";

import { FallbackScreen } from "@/components/fallback-screen";
import { navigateHome } from "@/hooks/navigation";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <FallbackScreen
      title="Something went wrong"
      detail="This screen couldn't be shown. Your saved songs and sets are safe."
      onGoHome={() => retry().then(navigateHome)}
    />
  );
}
