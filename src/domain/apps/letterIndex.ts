import { normalizeSearchText } from '../../utils/normalizeSearchText';

export interface LetterSection {
  letter: string;
  /** The index of the section's first label. */
  startIndex: number;
}

const NON_LETTER_HEADING = '#';

function getInitial(label: string): string {
  const [initial = ''] = normalizeSearchText(label);
  return /\p{L}/u.test(initial) ? initial.toUpperCase() : NON_LETTER_HEADING;
}

/** Returns one section for each initial of `sortedLabels`, in order of first occurrence. */
export function createLetterSections(sortedLabels: string[]): LetterSection[] {
  const sections = new Map<string, LetterSection>();
  sortedLabels.forEach((label, startIndex) => {
    const letter = getInitial(label);
    if (!sections.has(letter)) {
      sections.set(letter, { letter, startIndex });
    }
  });
  return [...sections.values()];
}
