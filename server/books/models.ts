import { DataTypes, type DataType, type Model, type ModelStatic, type Sequelize } from 'sequelize';

import { COLLECTIONS, type Collection } from '@/core/collections';

import { FIELDS, columnsOf, tableOf, type SqlType } from './tables';

/** For look-ups, and for deleting a business. Records change only through `LockedBooks`, which versions them. */
export type BookModels = Record<Collection, ModelStatic<Model>>;

const DATA_TYPES: Record<SqlType, DataType> = {
  uuid: DataTypes.UUID,
  text: DataTypes.TEXT,
  numeric: DataTypes.DECIMAL,
  integer: DataTypes.INTEGER,
  boolean: DataTypes.BOOLEAN,
  date: DataTypes.DATEONLY,
  timestamptz: DataTypes.DATE,
  json: DataTypes.JSON,
};

function defineBookModel(sequelize: Sequelize, collection: Collection): ModelStatic<Model> {
  const columns = columnsOf({
    ...(collection !== 'businesses' && { businessId: 'uuid' }),
    ...FIELDS[collection],
  });
  const attributes = columns.map(({ key, type }) => [
    key,
    { type: DATA_TYPES[type], primaryKey: key === 'businessId' || key === 'id' },
  ]);
  return sequelize.define(tableOf(collection), Object.fromEntries(attributes));
}

export function defineBookModels(sequelize: Sequelize): BookModels {
  const models = COLLECTIONS.map((collection) => [collection, defineBookModel(sequelize, collection)]);
  return Object.fromEntries(models) as BookModels;
}
