import { PassThrough, Readable } from 'node:stream';
import xmlbuilder from 'xmlbuilder';
import { ZipFile } from 'yazl';
import { getIndiaDay } from '../../lib/dates.js';
import { getLicenceUrl, OCCURRENCE_TERMS, type OccurrenceTerm } from './occurrence.js';
import type { Dataset } from './selection.js';
import { encodeTsv, type OccurrenceBatches } from './textFormats.js';

const OCCURRENCE_FILE_NAME = 'occurrence.txt';
const DUBLIN_CORE_TERMS: OccurrenceTerm[] = ['license', 'rightsHolder', 'references'];
const EML_NAMESPACE = 'eml://ecoinformatics.org/eml-2.1.1';

/** A zip file that reads `batches` only as fast as it is read itself. */
export function createArchive(batches: OccurrenceBatches, dataset: Dataset, now: Date): Readable {
  const occurrences = Readable.from(encodeTsv(batches), { objectMode: false });
  const zipFile = new ZipFile();
  zipFile.addBuffer(Buffer.from(buildDescriptor()), 'meta.xml', { mtime: now });
  zipFile.addBuffer(Buffer.from(buildMetadata(dataset, now)), 'eml.xml', { mtime: now });
  zipFile.addReadStream(occurrences, OCCURRENCE_FILE_NAME, { mtime: now });
  zipFile.end();

  // yazl forwards neither a failure of its input nor the closing of its output.
  const archive = zipFile.outputStream.pipe(new PassThrough());
  occurrences.on('error', (error) => archive.destroy(error));
  archive.on('close', () => occurrences.destroy());
  return archive;
}

function createDocument(rootName: string) {
  return xmlbuilder.create(rootName, { encoding: 'UTF-8', invalidCharReplacement: ' ' });
}

function getTermUri(term: OccurrenceTerm): string {
  return DUBLIN_CORE_TERMS.includes(term)
    ? `http://purl.org/dc/terms/${term}`
    : `http://rs.tdwg.org/dwc/terms/${term}`;
}

function buildDescriptor(): string {
  return createDocument('archive')
    .att({ xmlns: 'http://rs.tdwg.org/dwc/text/', metadata: 'eml.xml' })
    .ele({
      core: {
        '@encoding': 'UTF-8',
        '@fieldsTerminatedBy': '\\t',
        '@linesTerminatedBy': '\\n',
        '@fieldsEnclosedBy': '',
        '@ignoreHeaderLines': 1,
        '@rowType': 'http://rs.tdwg.org/dwc/terms/Occurrence',
        files: { location: OCCURRENCE_FILE_NAME },
        id: { '@index': OCCURRENCE_TERMS.indexOf('occurrenceID') },
        field: OCCURRENCE_TERMS.map((term, index) => ({
          '@index': index,
          '@term': getTermUri(term),
        })),
      },
    })
    .end({ pretty: true });
}

/** The element order is that of GBIF's EML profile. */
function buildMetadata({ title, creator }: Dataset, now: Date): string {
  const party = { organizationName: creator };
  return createDocument('eml:eml')
    .att({
      'xmlns:eml': EML_NAMESPACE,
      'xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      'xsi:schemaLocation': `${EML_NAMESPACE} http://rs.gbif.org/schema/eml-gbif-profile/1.2/eml.xsd`,
      packageId: `vanika-export-${now.getTime()}`,
      system: 'http://gbif.org',
      scope: 'system',
      'xml:lang': 'eng',
    })
    .ele({
      dataset: {
        title,
        creator: party,
        metadataProvider: party,
        pubDate: getIndiaDay(now),
        language: 'eng',
        abstract: {
          para: 'Species observations recorded with Vanika. The coordinates of threatened and sensitive species, and of records whose observer asked for it, are rounded to 0.1 degrees.',
        },
        keywordSet: {
          keyword: 'Occurrence',
          keywordThesaurus:
            'GBIF Dataset Type Vocabulary: http://rs.gbif.org/vocabulary/gbif/dataset_type.xml',
        },
        intellectualRights: {
          para: {
            '#text': 'This work is licensed under a ',
            ulink: {
              '@url': getLicenceUrl('CC-BY-4.0'),
              citetitle: 'Creative Commons Attribution (CC-BY) 4.0 License',
            },
          },
        },
        contact: party,
      },
    })
    .end({ pretty: true });
}
