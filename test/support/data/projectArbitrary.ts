import fc from 'fast-check';
import { z } from 'zod';
import { PLAN_COLLECTION_NAMES } from '../../../src/core/model/planDocument';
import { backupSchema, convertToDocument } from '../../../src/features/backup/backupFormat';

const TRICKY_TEXTS = [
  `O'Neil "A&B"`,
  '<b>$&</b>',
  '=1+1',
  '倉庫 📷',
  'a\\b\nc',
  `'); drop table--`,
];

function createTextArbitrary({ format, minLength, maxLength }) {
  if (format === 'date-time') {
    const range = { min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true };
    return fc.date(range).map((date) => date.toISOString());
  }
  if (minLength === 3 && maxLength === 3) return fc.constantFrom('EUR', 'USD');
  const randomText = fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `a${text}z`);
  return fc.oneof(fc.constantFrom(...TRICKY_TEXTS), randomText);
}

function createNumberArbitrary(schema) {
  const min = schema.minimum ?? schema.exclusiveMinimum + 1;
  const max = schema.maximum ?? (schema.exclusiveMaximum ?? 10_000) - 1;
  if (schema.type === 'integer') return fc.integer({ min, max: Math.min(max, 100_000) });
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

/** Derives values from a JSON Schema, so that a new field is covered without a change here. */
function createArbitrary(schema): fc.Arbitrary<unknown> {
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createArbitrary));
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'string':
      return createTextArbitrary(schema);
    case 'number':
    case 'integer':
      return createNumberArbitrary(schema);
    case 'array':
      return fc.array(createArbitrary(schema.items), {
        minLength: schema.minItems ?? 1,
        maxLength: (schema.minItems ?? 1) + 2,
      });
    default:
      return createObjectArbitrary(schema);
  }
}

function createObjectArbitrary({ properties, required = [], additionalProperties }) {
  if (!properties) {
    const key = fc.constantFrom(...TRICKY_TEXTS);
    return fc.dictionary(key, createArbitrary(additionalProperties), { maxKeys: 3 });
  }
  const fields = Object.entries(properties).map(([key, field]) => [key, createArbitrary(field)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

/** Overwrites the fields that depend on each other: ids, references, paths and zoom ranges. */
function connectEntities(backup) {
  const pickId = (entities, index) => entities[index % entities.length].id;
  backup.project.id = 'project-1';
  backup.plans.forEach((plan, index) => {
    Object.assign(plan, { id: `plan-${index}`, projectId: 'project-1', order: index });
    plan.imageUri = plan.source === 'grid' ? undefined : `images/stored-plan-${index}.png`;
  });
  for (const name of PLAN_COLLECTION_NAMES) {
    backup[name].forEach((entity, index) => {
      Object.assign(entity, { id: `${name}-${index}`, planId: pickId(backup.plans, index) });
    });
  }
  backup.cameras.forEach((camera) => {
    camera.photoUris &&= camera.photoUris.map((_, index) => `images/${camera.id}-${index}.png`);
    if (camera.lensType === 'varifocal') Object.assign(camera, { fMinMm: 0.8, fMaxMm: 300 });
  });
  backup.headEnds.forEach((headEnd, index) => {
    headEnd.upstreamHeadEndId &&= backup.headEnds[index + 1]?.id;
  });
  backup.routes.forEach((route, index) => {
    route.cameraId &&= pickId(backup.cameras, index);
    route.headEndId &&= pickId(backup.headEnds, index);
    route.sourceHeadEndId &&= pickId(backup.headEnds, index + 1);
  });
  return backup;
}

/** Projects with every entity type and every field of the schemas. */
export const projectDocumentArbitrary = createArbitrary(z.toJSONSchema(backupSchema)).map(
  (backup) => convertToDocument(connectEntities(JSON.parse(JSON.stringify(backup)))),
);
