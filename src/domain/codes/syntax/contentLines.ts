import { splitOnce } from '../../../utils/text';
import { splitUnescaped } from './fieldList';
import { decodePercentEscapes } from './uriText';

/** One `NAME;PARAMETER=x:value` line of a vCard or an iCalendar object. */
export interface ContentLine {
  /** In upper case, without a group prefix. */
  name: string;
  /** By upper-case name. */
  parameters: Map<string, string>;
  escapedValue: string;
}

const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
/** The header ends at the first colon outside quotes. */
const LINE_PATTERN = /^((?:[^:"]|"[^"]*")+):([^]*)$/;

function unfoldLines(text: string): string[] {
  const lines: string[] = [];
  let currentLine = '';
  for (const line of text.split(/\r\n|\r|\n/)) {
    if (currentLine.endsWith('=') && QUOTED_PRINTABLE_PATTERN.test(currentLine)) {
      currentLine = currentLine.slice(0, -1) + line;
    } else if (line.startsWith(' ') || line.startsWith('\t')) {
      currentLine += line.slice(1);
    } else {
      lines.push(currentLine);
      currentLine = line;
    }
  }
  return [...lines, currentLine];
}

function decodeQuotedPrintable(value: string, charset = 'UTF-8'): string {
  if (/^(ISO-8859-1|WINDOWS-1252)$/i.test(charset)) {
    return value.replace(/=([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
  }
  return value.replace(/(?:=[\da-f]{2})+/gi, (bytes) =>
    decodePercentEscapes(bytes.replaceAll('=', '%')),
  );
}

function parseContentLine(line: string): ContentLine {
  const [, header = '', value = ''] = LINE_PATTERN.exec(line) ?? [];
  const [qualifiedName = '', ...parameterTexts] = header.split(';');
  const parameters = new Map(
    parameterTexts.map((parameterText) => {
      const [name, parameterValue] = splitOnce(parameterText, '=');
      return [name.trim().toUpperCase(), parameterValue.replaceAll('"', '')];
    }),
  );
  return {
    name: qualifiedName
      .slice(qualifiedName.lastIndexOf('.') + 1)
      .trim()
      .toUpperCase(),
    parameters,
    escapedValue: QUOTED_PRINTABLE_PATTERN.test(line)
      ? decodeQuotedPrintable(value, parameters.get('CHARSET'))
      : value,
  };
}

export function parseContentLines(text: string): ContentLine[] {
  return unfoldLines(text).map(parseContentLine);
}

function unescapeText(escapedValue: string): string {
  return escapedValue
    .replace(/\\([\\;,:nN])/g, (_, character: string) => (/n/i.test(character) ? '\n' : character))
    .trim();
}

export function findLine(lines: ContentLine[], name: string): ContentLine | undefined {
  return lines.find((line) => line.name === name);
}

/** Returns every non-empty value of the property `name`. */
export function getTextValues(lines: ContentLine[], name: string): string[] {
  return lines
    .filter((line) => line.name === name)
    .map((line) => unescapeText(line.escapedValue))
    .filter(Boolean);
}

export function getTextValue(lines: ContentLine[], name: string): string | null {
  return getTextValues(lines, name)[0] ?? null;
}

/** Returns the semicolon-separated components of the first property `name`. */
export function getComponents(lines: ContentLine[], name: string): string[] {
  return splitUnescaped(findLine(lines, name)?.escapedValue ?? '', ';').map(unescapeText);
}
