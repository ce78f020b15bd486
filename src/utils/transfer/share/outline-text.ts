import type { Outline, OutlineLine } from '@/src/types/share';

const lines = (...parts: (string | null)[]): string => parts.filter(Boolean).join('\n');

function lineText({ title, amount, detail, note }: OutlineLine): string {
  const facts = [amount, detail].filter(Boolean).join(' · ');
  return lines(`- ${title}: ${facts}`, note && note.replace(/^/gm, '  '));
}

export const outlineText = ({ title, summary, note, sections }: Outline): string =>
  [
    lines(title, summary, note),
    ...sections.map((section) => lines(section.title, section.note, section.lines.map(lineText).join('\n'))),
  ].join('\n\n');
