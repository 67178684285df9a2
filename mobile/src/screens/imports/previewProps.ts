import type { ImportResult } from '@parvis/core/api/imports';
import type { ImportKind } from '@parvis/core/rules/imports';
import type { ImportChoices } from '../../services/imports';

/** What each part of the preview receives. `onChange` merges its argument into `choices`. */
export type PreviewProps = {
  kind: ImportKind;
  preview: ImportResult;
  choices: ImportChoices;
  onChange: (changes: ImportChoices) => void;
};
