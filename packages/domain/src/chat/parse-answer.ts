interface AnswerSpan {
  text: string;
  isBold: boolean;
}

interface AnswerLine {
  /** The bullet or number of a list item. */
  marker: string | null;
  spans: AnswerSpan[];
}

const HEADING_PREFIX = /^#{1,6}\s+/;
const LIST_PREFIX = /^(?:[-*+•]|(\d{1,2}[.)]))\s+/;
const BLANK_OR_RULE = /^[-*_`\s]*$/;
const ITALIC_TEXT = /(^|[\s(])\*([^\s*][^*]*)\*/g;

/** Bold text without its end marker stays bold, because the rest may still be streaming. */
function parseSpans(markdown: string, isHeading: boolean): AnswerSpan[] {
  return markdown
    .split(/\*{2,3}/)
    .map((text, index) => ({
      text: text.replace(ITALIC_TEXT, '$1$2'),
      isBold: isHeading || index % 2 === 1,
    }))
    .filter(({ text }) => text !== '');
}

function parseLine(line: string): AnswerLine {
  const listMatch = LIST_PREFIX.exec(line);
  return {
    marker: listMatch && (listMatch[1] ?? '•'),
    spans: parseSpans(
      line.replace(LIST_PREFIX, '').replace(HEADING_PREFIX, ''),
      HEADING_PREFIX.test(line),
    ),
  };
}

/** Reads bold text, headings and lists. All other Markdown, such as a link, stays plain text. */
export function parseAnswer(markdown: string): AnswerLine[] {
  return markdown
    .split('\n')
    .filter((line) => !BLANK_OR_RULE.test(line))
    .map((line) => parseLine(line.trim()));
}

export function toPlainText(markdown: string): string {
  return parseAnswer(markdown)
    .map(({ spans }) => spans.map(({ text }) => text).join(''))
    .join('\n');
}
