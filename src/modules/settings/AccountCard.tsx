import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";

import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppDispatch } from "@/store/hooks";
import { signOut } from "@/store/session/session.thunks";

export function AccountCard() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { twoFactorEnabled } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Card>
        <ListRow
          icon={ShieldCheck}
          label="Security"
          trailing={
            <Pill
              label={twoFactorEnabled ? "Two-step on" : "Two-step off"}
              tone={twoFactorEnabled ? "success" : "neutral"}
            />
          }
          onPress={() => navigation.navigate("Security")}
        />
        <ListRow
          icon={LogOut}
          label="Sign out"
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Your unsent drafts and the issues kept for offline reading will be removed from this phone."
          confirmLabel="Sign out"
          isDestructive
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
