import { createContext, useContext } from "react";

import type { User } from "@/api/generated";

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user. Only for components that are rendered while signed in. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser was called outside CurrentUserContext");
  return user;
}
