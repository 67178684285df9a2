import { type AnswerValue, listChoices, type QuestionFields, scaleValues } from './surveys';

/** The fewest people whose anonymous answers are shown together. */
export const anonymousGroupSize = 5;

/** `choiceCounts` follows the order of `listChoices`. */
export type Tally = { answerCount: number; choiceCounts: number[] };

export function createEmptyTally(question: QuestionFields): Tally {
  return { answerCount: 0, choiceCounts: listChoices(question).map(() => 0) };
}

export function addToTally(tally: Tally, question: QuestionFields, value: AnswerValue): Tally {
  const selection = [value].flat();
  return {
    answerCount: tally.answerCount + 1,
    choiceCounts: listChoices(question).map(
      (choice, index) => (tally.choiceCounts[index] ?? 0) + (selection.includes(choice) ? 1 : 0),
    ),
  };
}

/** Returns the participant count at the latest snapshot. */
export function getSnapshotParticipantCount(participantCount: number): number {
  return participantCount - (participantCount % anonymousGroupSize);
}

/**
 * A question's snapshot advances at every fifth participant, and only by five answers or more.
 * Otherwise the difference between two snapshots of an optional question could be one person's answer.
 */
export function isSnapshotDue(participantCount: number, tally: Tally, snapshot: Tally): boolean {
  return (
    participantCount % anonymousGroupSize === 0 &&
    tally.answerCount - snapshot.answerCount >= anonymousGroupSize
  );
}

/** `tally` must belong to a `scale` question with at least one answer. */
export function calculateScaleAverage({ answerCount, choiceCounts }: Tally): number {
  return scaleValues.reduce((sum, value, index) => sum + value * (choiceCounts[index] ?? 0), 0) / answerCount;
}
