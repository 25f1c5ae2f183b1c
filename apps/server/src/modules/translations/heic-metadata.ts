// The structures are those of ISO/IEC 14496-12. Every `Buffer` here is a view of one file.

const METADATA_ITEM_TYPES = ['Exif', 'mime', 'uri '];
const VERSION_AND_FLAGS_LENGTH = 4;
const MAX_EXTENT_COUNT = 10_000;

interface Box {
  type: string;
  body: Buffer;
}

interface Extent {
  itemId: number;
  isInItemData: boolean;
  offset: number;
  length: number;
}

/**
 * Returns a copy of `heic` with its EXIF and XMP items overwritten by zeros. sharp cannot encode
 * HEVC, and the orientation is an item property, which stays. Throws on a malformed container.
 */
export function eraseHeicMetadata(heic: Buffer): Buffer {
  const file = Buffer.from(heic);
  const metaBoxes = readBoxes(getBox(readBoxes(file), 'meta').subarray(VERSION_AND_FLAGS_LENGTH));
  const itemIds = readMetadataItemIds(getBox(metaBoxes, 'iinf'));

  let erasedByteCount = 0;
  for (const { itemId, isInItemData, offset, length } of readExtents(getBox(metaBoxes, 'iloc'))) {
    if (!itemIds.has(itemId)) continue;
    const container = isInItemData ? getBox(metaBoxes, 'idat') : file;
    // A length of 0 means the rest of the container.
    const end = length === 0 ? container.length : offset + length;
    erasedByteCount += end - offset;
    if (erasedByteCount > file.length) throw new RangeError('Metadata extents overlap');
    container.fill(0, offset, end);
  }
  return file;
}

function readBoxes(container: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let offset = 0; offset + 8 <= container.length;) {
    const shortSize = container.readUInt32BE(offset);
    const headerLength = shortSize === 1 ? 16 : 8;
    const size =
      shortSize === 1
        ? Number(container.readBigUInt64BE(offset + 8))
        : shortSize || container.length - offset;
    if (size < headerLength) throw new RangeError(`Box size ${size} is below its header length`);
    boxes.push({
      type: container.toString('latin1', offset + 4, offset + 8),
      body: container.subarray(offset + headerLength, offset + size),
    });
    offset += size;
  }
  return boxes;
}

function getBox(boxes: Box[], type: string): Buffer {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new RangeError(`Box ${type} is missing`);
  return box.body;
}

function readMetadataItemIds(itemInfo: Buffer): Set<number> {
  const entryCountLength = itemInfo.readUInt8() === 0 ? 2 : 4;
  const entries = readBoxes(itemInfo.subarray(VERSION_AND_FLAGS_LENGTH + entryCountLength));
  const itemIds = new Set<number>();
  for (const { body } of entries) {
    const idLength = body.readUInt8() < 3 ? 2 : 4;
    // A 2-byte protection index lies between the id and the type.
    const typeOffset = VERSION_AND_FLAGS_LENGTH + idLength + 2;
    if (METADATA_ITEM_TYPES.includes(body.toString('latin1', typeOffset, typeOffset + 4))) {
      itemIds.add(body.readUIntBE(VERSION_AND_FLAGS_LENGTH, idLength));
    }
  }
  return itemIds;
}

function readExtents(itemLocations: Buffer): Extent[] {
  let position = VERSION_AND_FLAGS_LENGTH;
  function readInteger(byteCount: number): number {
    let value = 0;
    for (let index = 0; index < byteCount; index++) {
      value = value * 256 + itemLocations.readUInt8(position++);
    }
    return value;
  }
  function readNibbles(): [number, number] {
    const byte = readInteger(1);
    return [byte >> 4, byte & 0xf];
  }

  const version = itemLocations.readUInt8();
  const idLength = version < 2 ? 2 : 4;
  const [offsetLength, lengthLength] = readNibbles();
  const [baseOffsetLength, indexLength] = readNibbles();
  const itemCount = readInteger(idLength);

  const extents: Extent[] = [];
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    const itemId = readInteger(idLength);
    const constructionMethod = version === 0 ? 0 : readInteger(2) & 0xf;
    position += 2; // Data reference index.
    const baseOffset = readInteger(baseOffsetLength);
    const extentCount = readInteger(2);
    if (extents.length + extentCount > MAX_EXTENT_COUNT) throw new RangeError('Too many extents');
    for (let extentIndex = 0; extentIndex < extentCount; extentIndex++) {
      if (version > 0) position += indexLength;
      const offset = baseOffset + readInteger(offsetLength);
      const length = readInteger(lengthLength);
      extents.push({ itemId, isInItemData: constructionMethod === 1, offset, length });
    }
  }
  return extents;
}
