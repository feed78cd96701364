import JSZip from 'jszip';

type EditableRecord = Record<string, unknown>;

export interface EditableBackup {
  zip: JSZip;
  header: EditableRecord;
  getRecords(table: string): EditableRecord[];
}

interface Batch {
  table: string;
  columns: string[];
  rows: unknown[][];
}

export function packZip(zip: JSZip) {
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** Returns the one-volume backup `bytes` as `edit` leaves it, with valid checksums. */
export async function editBackup(bytes: Uint8Array, edit: (backup: EditableBackup) => unknown) {
  const zip = await JSZip.loadAsync(bytes);
  const { batches, ...header }: { batches: Batch[] } = JSON.parse(await zip.file('backup.json')!.async('string'));
  const tables = batches.map(({ table, columns, rows }) => ({
    table,
    records: rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
  }));

  edit({ zip, header, getRecords: (tableName) => tables.find(({ table }) => table === tableName)!.records });

  const lines = tables.map(({ table, records }) => {
    const columns = Object.keys(records[0]!);
    return JSON.stringify({ table, columns, rows: records.map((record) => columns.map((column) => record[column])) });
  });
  return packZip(
    zip.file('backup.json', `${JSON.stringify(header).slice(0, -1)},"batches":[\n${lines.join('\n,')}\n]}`),
  );
}

/** Returns `bytes` with another unpacked size in the central directory header of its last entry, `backup.json`. */
export function setDeclaredJsonSize(bytes: Uint8Array, size: number) {
  const editedBytes = Buffer.from(bytes);
  editedBytes.writeUInt32LE(size, editedBytes.lastIndexOf('PK\x01\x02') + 24);
  return editedBytes;
}
