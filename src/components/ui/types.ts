// What several of the shared components take.

/** Something that the user can do, and the words on its button. */
export interface Action {
  label: string;
  onPress: () => void;
}
