import { kml as convertKml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { ensureString } from 'ensure-string';
import { unzipSync } from 'fflate';
import { parseGeoJsonDocument } from '../../../geometry/parseFeatures.js';
import { ApiError } from '../../../http/problems.js';
import { limits } from '../../../limits.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function isZipArchive(file: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => file[index] === byte);
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > limits.zoneFileBytes) {
    throw new ApiError(
      'body_too_large',
      `file must be at most ${limits.zoneFileBytes} bytes, received ${sizeBytes}`,
    );
  }
}

/** A KMZ file is a zip archive whose first KML entry is the document. */
function extractKml(archive: Uint8Array): Uint8Array {
  let hasEntry = false;
  const entries = unzipSync(archive, {
    filter({ name, originalSize }) {
      if (hasEntry || !/\.kml$/i.test(name)) return false;
      assertFileSize(originalSize);
      hasEntry = true;
      return true;
    },
  });
  const [document] = Object.values(entries);
  if (!document) throw new Error('the archive has no KML entry; export a shapefile as GeoJSON');
  return document;
}

function parseKml(text: string): unknown {
  // ArcGIS and Google Earth write xsi:schemaLocation without declaring its prefix.
  const xmlns = { xsi: 'http://www.w3.org/2001/XMLSchema-instance' };
  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns });
  const document = parser.parseFromString(text, 'text/xml');
  const rootName = document.documentElement?.localName;
  if (!['kml', 'Document', 'Folder'].includes(rootName ?? '')) {
    throw new Error(`the root element must be kml, received ${rootName}`);
  }
  return convertKml(document);
}

/** Reads GeoJSON, KML or KMZ as unvalidated GeoJSON. The content decides, not the file name. */
export function readZoneDocument(file: Uint8Array): unknown {
  assertFileSize(file.length);
  try {
    const text = ensureString(isZipArchive(file) ? extractKml(file) : file).trim();
    if (text.startsWith('<')) return parseKml(text);
    if (text.startsWith('{')) return parseGeoJsonDocument(text);
  } catch (error) {
    if (error instanceof ApiError || !(error instanceof Error)) throw error;
    throw new ApiError('unreadable_zone_file', `file is unreadable: ${error.message}`);
  }
  throw new ApiError('unreadable_zone_file', 'file must be GeoJSON, KML or KMZ');
}
