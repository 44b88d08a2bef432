import type { TextInputProps } from "react-native";

import { DiscardDialog } from "@/components/discard-dialog";
import { FallbackScreen } from "@/components/fallback-screen";
import type { Secrets } from "@/services/services";
import { useServices } from "@/services/services-context";
import { Button } from "@/ui/button";
import { SegmentedControl } from "@/ui/choices";
import { Header } from "@/ui/header";
import { Input } from "@/ui/input";
import { ErrorNotice, Notice } from "@/ui/notice";
import { Section } from "@/ui/rows";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

import { NO_SOCKETS_MESSAGE } from "./components/mail-server-row";
import { useMailServerForm, type TextField } from "./use-mail-server-form";

const SECURITY_OPTIONS = [
  { value: "tls", label: "TLS" },
  { value: "starttls", label: "STARTTLS" },
  { value: "none", label: "None" },
] as const;

export function MailServerScreen() {
  const { secrets } = useServices().mail;
  return secrets ? (
    <MailServerForm secrets={secrets} />
  ) : (
    <FallbackScreen title="Mail server" detail={NO_SOCKETS_MESSAGE} />
  );
}

function MailServerForm({ secrets }: { readonly secrets: Secrets }) {
  const form = useMailServerForm(secrets);

  const renderInput = (field: TextField, label: string, props: TextInputProps) => (
    <Section title={label}>
      <Input
        label={label}
        autoCapitalize="none"
        autoCorrect={false}
        value={form.fields[field]}
        hasError={field in form.errors}
        onChangeText={(text) => form.setField(field, text)}
        {...props}
      />
      <ErrorNotice message={form.errors[field]} />
    </Section>
  );

  return (
    <Screen
      header={
        <Header title="Mail server" onClose={form.guard.requestClose}>
          {form.hasStoredServer && (
            <Button label="Remove" preset="plain" onPress={form.removeServer} />
          )}
        </Header>
      }
      footer={
        <>
          <ErrorNotice
            message={
              form.saveError ??
              (Object.keys(form.errors).length > 0 ? "Check the marked fields." : null)
            }
          />
          <Button label="Save" onPress={form.saveServer} />
        </>
      }
    >
      <Text color="muted">
        With a server here, Email PDF sends straight to one address, without opening your mail app.
      </Text>
      {renderInput("host", "Host", { inputMode: "url", placeholder: "smtp.example.com" })}
      <Section title="Security">
        <SegmentedControl
          label="Security"
          options={SECURITY_OPTIONS}
          value={form.fields.security}
          onChange={form.setSecurity}
        />
        {!form.supportsAuth && (
          <Notice
            kind="warning"
            title="Mail will travel unencrypted."
            detail="This is for a relay that needs no login."
          />
        )}
      </Section>
      {renderInput("port", "Port", { inputMode: "numeric" })}
      {form.supportsAuth && renderInput("user", "User", { inputMode: "email" })}
      {form.supportsAuth && renderInput("password", "Password", { secureTextEntry: true })}
      {renderInput("from", "From", { inputMode: "email", placeholder: "you@example.com" })}
      {renderInput("to", "To", { inputMode: "email", placeholder: "printer@example.com" })}
      <DiscardDialog guard={form.guard} />
    </Screen>
  );
}
