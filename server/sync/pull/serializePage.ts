import type { EntityName } from '../../../src/domain/entities/registry';
import { formatPageColumn } from '../../../src/domain/sync/pageText';
import type { PageFormat, PullResponse } from '../../../src/domain/sync/protocol';
import { listColumnNames } from '../../../src/domain/sync/recordValues';
import { REMOVALS, type PageSource } from './pullSql';

export interface PageRow {
  source: PageSource;
  json: string;
}

export type PagePosition = Omit<PullResponse, 'changes' | 'removed'>;

/**
 * Yields the JSON text of a `PullResponse`. In the format `rows`, each entity's records stand on a
 * line of their own. In `batches`, the rows of one source must follow one another.
 */
export async function* serializePage(
  batches: AsyncIterable<PageRow[]>,
  format: PageFormat,
  position: PagePosition,
): AsyncGenerator<string> {
  let openEntity: EntityName | undefined;
  let removedJson = '{}';
  yield '{"changes":{';
  for await (const rows of batches) {
    let text = '';
    for (const { source, json } of rows) {
      if (source === REMOVALS) {
        removedJson = json;
        continue;
      }
      if (source === openEntity) {
        text += ',';
      } else {
        if (openEntity) text += ']\n},';
        text += `"${source}":{"fields":${JSON.stringify(listColumnNames(source))},"${format}":\n[`;
        openEntity = source;
      }
      text += format === 'columns' ? formatPageColumn(json) : json;
    }
    yield text;
  }
  if (openEntity) yield ']\n}';
  yield `},"removed":${removedJson},${JSON.stringify(position).slice(1)}`;
}
