import { weakMapMemoize } from 'reselect';
import type { CustomLine } from '../../core/model/pricing';
import type { ProjectDocument } from '../../core/model/projectDocument';
import type { Formatter } from '../../core/units/formatter';
import { selectCableOrders, type CableOrderSettings } from '../cabling/cableOrder';
import { listCableLines } from './cableLines';
import { listCameraLines } from './cameraLines';
import { listDiskLines, listRecorderLines, listSwitchLines } from './equipmentLines';
import { selectHeadEndLoads } from './headEndLoads';
import type { MaterialLine } from './materialLine';
import { computeLineTotalCents, computeTaxCents } from './money';
import { selectStorage } from './storage';

export interface BillOfMaterials {
  /** Ordered by category. */
  readonly lines: readonly MaterialLine[];
  readonly currencyCode: string;
  readonly subtotalCents: number;
  readonly taxPct: number | undefined;
  readonly taxCents: number;
  readonly totalCents: number;
  /** The number of lines that have no price and so are missing from the totals. */
  readonly unpricedCount: number;
}

function applyPrice(line: MaterialLine, currencyCode: string): MaterialLine {
  const { unitPriceCents, quantity } = line;
  if (unitPriceCents === undefined) return line;
  return { ...line, totalCents: computeLineTotalCents(unitPriceCents, quantity, currencyCode) };
}

function convertCustomLine({ id, ...fields }: CustomLine): MaterialLine {
  return { ...fields, key: id, category: 'custom' };
}

function computeBillOfMaterials(
  document: Pick<ProjectDocument, 'plans' | 'pricing'>,
  settings: CableOrderSettings,
  formatter: Formatter,
  includeStorage: boolean = true,
): BillOfMaterials {
  const { unitPricesCents, customLines, taxPct } = document.pricing;
  const currencyCode = document.pricing.currencyCode ?? formatter.locale.currencyCode;
  const cameras = document.plans.flatMap((planDocument) => planDocument.cameras);
  const loads = [...selectHeadEndLoads(document, settings).values()];
  const derivedLines = [
    ...listCameraLines(cameras, formatter),
    ...listRecorderLines(loads, cameras.length),
    ...listSwitchLines(loads),
    ...(includeStorage ? listDiskLines(selectStorage(document), formatter) : []),
    ...listCableLines(selectCableOrders(document, settings), settings.boxLengthM, formatter),
  ];
  const lines = [
    ...derivedLines.map((line) => ({ ...line, unitPriceCents: unitPricesCents[line.key] })),
    ...customLines.map(convertCustomLine),
  ].map((line) => applyPrice(line, currencyCode));

  const subtotalCents = lines.reduce((sum, { totalCents = 0 }) => sum + totalCents, 0);
  const taxCents = computeTaxCents(subtotalCents, taxPct ?? 0, currencyCode);
  return {
    lines,
    currencyCode,
    subtotalCents,
    taxPct,
    taxCents,
    totalCents: subtotalCents + taxCents,
    unpricedCount: lines.filter(({ totalCents }) => totalCents === undefined).length,
  };
}

export const selectBillOfMaterials = weakMapMemoize(computeBillOfMaterials);
