import CircleAlert from "lucide-react-native/icons/circle-alert";
import PencilLine from "lucide-react-native/icons/pencil-line";

import { describeError, type ApiError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { ConflictBanner } from "@/components/ConflictBanner";
import { ConnectionBanner } from "@/components/ConnectionBanner";

import { useStyles } from "./EditorBanners.styles";

type EditorBannersProps = {
  saveError: ApiError | null;
  hasConflict: boolean;
  isDraftRestored: boolean;
  onViewConflict: () => void;
};

export function EditorBanners({
  saveError,
  hasConflict,
  isDraftRestored,
  onViewConflict,
}: EditorBannersProps) {
  const styles = useStyles();

  return (
    <>
      <ConnectionBanner />
      {saveError && (
        <Banner
          variant="card"
          tone="danger"
          icon={CircleAlert}
          title="Couldn’t save. Your text is kept."
          message={describeError(saveError)}
          style={styles.banner}
        />
      )}
      {hasConflict && <ConflictBanner onView={onViewConflict} style={styles.banner} />}
      {isDraftRestored && !hasConflict && !saveError && (
        <Banner
          variant="card"
          tone="primary"
          icon={PencilLine}
          title="Your draft is restored"
          style={styles.banner}
        />
      )}
    </>
  );
}
