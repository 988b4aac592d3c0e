/** A labelled command, shown as a button. */
export type Action = { label: string; onPress: () => void };
