import { Model, type ColumnSchema } from '@nozbe/watermelondb';
import type { TableSchemaSpec } from '@nozbe/watermelondb/Schema';

interface ValueOfType {
  string: string;
  number: number;
  boolean: boolean;
}
type ColumnType = keyof ValueOfType;

/** A column's type; `?` lets it be null. */
type Columns = Record<string, ColumnType | `${ColumnType}?`>;

type Fields<C extends Columns> = {
  -readonly [Name in keyof C]: C[Name] extends `${infer Type extends ColumnType}?`
    ? ValueOfType[Type] | null
    : ValueOfType[C[Name] & ColumnType];
};

export interface Table<M extends Model = Model> {
  spec: TableSchemaSpec;
  model: new (...args: ConstructorParameters<typeof Model>) => M;
}

export type ModelOf<T extends Table> = InstanceType<T['model']>;

export const columnNameOf = (field: string) => field.replace(/[A-Z]+/g, (capitals) => `_${capitals.toLowerCase()}`);

/** Declares a table and its model at once. The field `firedAt` is the column `fired_at`. */
export function defineTable<const C extends Columns>(
  name: string,
  fields: C,
  { indexed = [], unsafeSql }: { indexed?: (keyof C)[]; unsafeSql?: (sql: string) => string } = {},
): Table<Model & Fields<C>> {
  class TableModel extends Model {
    static override table = name;
  }

  const columns = Object.entries(fields).map(([field, type]): ColumnSchema => {
    const column = columnNameOf(field);
    Object.defineProperty(TableModel.prototype, field, {
      get(this: Model) {
        return this._getRaw(column);
      },
      set(this: Model, value: ValueOfType[ColumnType] | null) {
        this._setRaw(column, value);
      },
    });
    return {
      name: column,
      type: type.replace('?', '') as ColumnType,
      isOptional: type.endsWith('?'),
      isIndexed: indexed.includes(field),
    };
  });

  return { spec: { name, columns, unsafeSql }, model: TableModel as unknown as Table<Model & Fields<C>>['model'] };
}
