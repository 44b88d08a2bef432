export { MailServerScreen as default } from "@/features/settings/mail-server-screen";
