import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, IconButton } from "./button";
import { Scrim } from "./scrim";
import { Text } from "./text";

interface DialogProps {
  readonly title: string;
  /** Renders as a bottom sheet, whose `children` must handle their own scrolling. */
  readonly isSheet?: boolean;
  readonly children: ReactNode;
  onClose(): void;
}

/** A modal dialog that is visible while mounted. */
export function Dialog({ title, isSheet, children, onClose }: DialogProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const heading = (
    <Text role="heading" variant="title" className={isSheet ? "flex-1 py-2" : ""}>
      {title}
    </Text>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Scrim onPress={onClose} />
        <View
          className={`flex-1 items-center ${isSheet ? "justify-end" : "m-4 justify-center"}`}
          style={[styles.passThrough, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
          {isSheet ? (
            <View
              className="mt-6 w-full max-w-column shrink overflow-hidden rounded-t-dialog bg-raised"
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center gap-2 border-b border-border py-2 pr-2 pl-4">
                {heading}
                <IconButton label="Close" icon={X} onPress={onClose} />
              </View>
              {children}
            </View>
          ) : (
            <View className="w-full max-w-[400px] shrink rounded-dialog bg-raised">
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
                {heading}
                {children}
              </ScrollView>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });

interface DialogActionsProps {
  readonly confirmLabel: string;

  readonly isDestructive?: boolean;
  onConfirm(): unknown;
  onCancel(): unknown;
}

export function DialogActions({
  confirmLabel,

  isDestructive,
  onConfirm,
  onCancel,
}: DialogActionsProps) {
  return (
    <View className="flex-row gap-2">
      <Button label="Cancel" preset="soft" className="flex-1" onPress={onCancel} />
      <Button
        label={confirmLabel}
        preset={isDestructive ? "danger" : "primary"}
        className="flex-1"
        onPress={onConfirm}
      />
    </View>
  );
}
