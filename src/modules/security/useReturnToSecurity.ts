import { useNavigation } from "@react-navigation/native";

import { showToast } from "@/utils/toast";

/** Returns a function that closes the calling screen and shows the outcome of its request. */
export function useReturnToSecurity() {
  const navigation = useNavigation();

  return (message: string) => {
    // The user may have gone back while the request was running.
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message });
  };
}
