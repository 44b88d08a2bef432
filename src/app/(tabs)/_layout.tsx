export { MainTabs as default } from "@/features/shell/main-tabs";

export const unstable_settings = { anchor: "(songs)" };
