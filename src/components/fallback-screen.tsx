import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { navigateHome } from "@/hooks/navigation";
import { Button } from "@/ui/button";
import { EmptyState, EmptyStateIcon } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";

interface Props {
  readonly title: string;
  readonly detail: string;
  onGoHome?(): unknown;
}

/** Replaces a screen that cannot be shown, and links to the Song List. */
export function FallbackScreen({ title, detail, onGoHome = navigateHome }: Props) {
  return (
    <Screen>
      <EmptyState illustration={<EmptyStateIcon icon={MapPinOff} />} title={title} detail={detail}>
        <Button label="Go to Songs" onPress={onGoHome} />
      </EmptyState>
    </Screen>
  );
}
