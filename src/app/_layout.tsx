export { CrashScreen as ErrorBoundary } from "@/features/shell/crash-screen";
export { RootStack as default } from "@/features/shell/root-stack";
