import { FallbackScreen } from "@/components/fallback-screen";

export default function NotFoundRoute() {
  return <FallbackScreen title="Page not found" detail="That link leads off the field." />;
}
