import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

const setFollowing = StateEffect.define<boolean>();

export const followingField = StateField.define<boolean>({
  create: () => false,
  update: (isFollowing, transaction) =>
    transaction.effects.find((effect) => effect.is(setFollowing))?.value ?? isFollowing,
});

/** False from a manual scroll until the page has scrolled back to the caret. */
export function isFollowingCaret(state: EditorState): boolean {
  return state.field(followingField);
}

export function setFollowingCaret(view: EditorView, isFollowing: boolean): void {
  if (isFollowingCaret(view.state) !== isFollowing) view.dispatch({ effects: setFollowing.of(isFollowing) });
}
