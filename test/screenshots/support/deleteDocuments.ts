import type { JourneyDistrict } from '../../journeys/support';

/** A generated district has documents of its own, even without a property. */
export function deleteDocuments({ batch, write }: JourneyDistrict): Promise<void> {
  return write(async (writer) => {
    for (const { id } of batch.document!) await writer.deleteRecord('document', id);
  });
}
