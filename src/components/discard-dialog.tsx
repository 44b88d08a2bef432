import type { LeaveGuard } from "@/hooks/use-leave-guard";
import { Dialog, DialogActions } from "@/ui/dialog";
import { Text } from "@/ui/text";

export function DiscardDialog({ guard }: { readonly guard: LeaveGuard }) {
  if (!guard.needsConfirmation) return null;
  return (
    <Dialog title="Discard changes?" onClose={guard.cancelClose}>
      <Text>{"What you entered here hasn't been saved."}</Text>
      <DialogActions
        confirmLabel="Discard"
        isDestructive
        onConfirm={guard.confirmClose}
        onCancel={guard.cancelClose}
      />
    </Dialog>
  );
}
