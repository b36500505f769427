import type { GeoPayload } from '../../../types/payloads';
import { splitOnce } from '../../../utils/text';
import { decodePercentEscapes, parseQuery, stripPrefix } from '../syntax/uriText';

function parseCoordinate(text: string, maxDegrees: number): number | null {
  const isDecimal = /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(text.trim());
  return isDecimal && Math.abs(Number(text)) <= maxDegrees ? Number(text) : null;
}

export function parseGeo(text: string): GeoPayload | null {
  const body = stripPrefix(text, /^geo:(\/\/)?/i);
  if (body === null) {
    return null;
  }
  const [path, queryText] = splitOnce(body, '?');
  const [latitudeText = '', longitudeText = ''] = decodePercentEscapes(path).split(/[,;]/);
  const latitude = parseCoordinate(latitudeText, 90);
  const longitude = parseCoordinate(longitudeText, 180);
  if (latitude === null || longitude === null) {
    return null;
  }
  const query = parseQuery(queryText.replaceAll('+', ' ')).get('q')?.trim() || null;
  return { contentType: 'geo', latitude, longitude, query };
}
