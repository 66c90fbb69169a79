import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { STATEMENT_LIMITS } from '../../../src/domain/banking/bankingLimits';
import { AppError } from '../../../src/domain/errors/appError';
import { truncateText } from '../../../src/domain/text/truncateText';

const QUOTED_LENGTH = 200;

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== 'Ccy',
  parseTagValue: false,
  // Also decodes character references, such as `&#228;`.
  htmlEntities: true,
  maxNestedTags: STATEMENT_LIMITS.nestingDepth,
});

export function parseXml(xml: string): unknown {
  // Only a document type can declare entities, and no bank's file has one.
  if (/<!DOCTYPE/i.test(xml)) {
    throw new AppError('statementOtherXml', 'The XML file has a DOCTYPE, which camt does not.');
  }
  const validation = XMLValidator.validate(xml);
  if (validation !== true) throw createDamageError(validation.err.msg);
  try {
    return parser.parse(xml);
  } catch (error) {
    throw createDamageError((error as Error).message);
  }
}

/** The elements at a path such as `NtryDtls/TxDtls`, each of whose steps may be repeated. */
export function listElements(parent: unknown, path: string): unknown[] {
  return path
    .split('/')
    .reduce<unknown[]>(
      (elements, name) => elements.flatMap((element) => getChild(element, name) ?? []),
      [parent],
    );
}

function getChild(element: unknown, name: string): unknown {
  return typeof element === 'object' ? (element as Record<string, unknown> | null)?.[name] : null;
}

export function getText(element: unknown): string {
  return typeof element === 'string' ? element : String(getChild(element, '#text') ?? '');
}

/** The text at the first of `paths` that has one. */
export function readText(parent: unknown, ...paths: string[]): string {
  return paths.map((path) => getText(listElements(parent, path)[0])).find(Boolean) ?? '';
}

export function createDamageError(cause: string): AppError {
  return new AppError(
    'statementDamaged',
    `The XML file is damaged: ${truncateText(cause, QUOTED_LENGTH)}`,
  );
}
