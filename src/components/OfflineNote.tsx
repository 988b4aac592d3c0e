import CloudOff from "lucide-react-native/icons/cloud-off";

import { Banner } from "./Banner";

/** Explains why an open form cannot be submitted. */
export function OfflineNote() {
  return (
    <Banner
      variant="card"
      icon={CloudOff}
      title="Offline"
      message="Your text is kept. You can save it once you’re back online."
    />
  );
}
