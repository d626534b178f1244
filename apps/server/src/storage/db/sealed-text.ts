import { createHmac } from 'node:crypto';
import {
  type BinaryOperationNode,
  ColumnNode,
  type ColumnUpdateNode,
  type InsertQueryNode,
  type KyselyPlugin,
  type OperationNode,
  OperationNodeTransformer,
  OperatorNode,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  PrimitiveValueListNode,
  type QueryId,
  type QueryResult,
  ReferenceNode,
  type RootOperationNode,
  type UnknownRow,
  ValueListNode,
  ValueNode,
  ValuesNode,
} from 'kysely';
import { deriveKey } from '../crypto/keyring';
import { NONCE_BYTES, seal, unseal } from '../crypto/seal';

/**
 * The text columns that PostgreSQL may read: ids, times, hashes, the program's own words, and WHO's public list. Every
 * other one, in any table, is sealed. A change for a column that exists needs a migration.
 */
const READABLE =
  /^(id|\w+(Ids?|At|Hash)|hash|type|targetType|action|status|role|kind|purpose|epoch|mark|day|objectKey|digest|entries)$/;
const EQUALITY = ['=', '!=', '<>', 'in', 'not in'];
/** No readable column starts with a control character. */
const PREFIX = '\x01';

export class SealedColumnError extends Error {}

/** A value bound for a sealed column. It is sealed only as it is sent, so a compiled query can be given other values. */
export class Confidential {
  constructor(
    readonly value: unknown,
    private readonly sealText: (text: string) => string,
  ) {}

  holding(value: unknown): Confidential {
    return new Confidential(value, this.sealText);
  }

  /** The driver calls it. */
  toPostgres(): unknown {
    return typeof this.value === 'string' ? this.sealText(this.value) : this.value;
  }
}

function columnNameOf(node: OperationNode): string | undefined {
  if (ReferenceNode.is(node)) return columnNameOf(node.column);
  return ColumnNode.is(node) ? node.column.name : undefined;
}

class SealValues extends OperationNodeTransformer {
  constructor(private readonly sealText: (text: string) => string) {
    super();
  }

  protected override transformInsertQuery(query: InsertQueryNode, queryId?: QueryId): InsertQueryNode {
    const node = super.transformInsertQuery(query, queryId);
    const { into, columns = [], values } = node;
    if (!values || !ValuesNode.is(values) || into?.table.identifier.name.startsWith('kysely_')) return node;
    const rows = values.values.map((row) => this.mark(row, (at) => columns[at]?.column.name) as typeof row);
    return { ...node, values: ValuesNode.create(rows) };
  }

  protected override transformColumnUpdate(update: ColumnUpdateNode, queryId?: QueryId): ColumnUpdateNode {
    const node = super.transformColumnUpdate(update, queryId);
    return { ...node, value: this.mark(node.value, () => columnNameOf(node.column)) };
  }

  protected override transformBinaryOperation(operation: BinaryOperationNode, queryId?: QueryId): BinaryOperationNode {
    const node = super.transformBinaryOperation(operation, queryId);
    const column = columnNameOf(node.leftOperand);
    const isEquality = OperatorNode.is(node.operator) && EQUALITY.includes(node.operator.operator);
    const refuse = (): never => {
      throw new SealedColumnError(`The column ${column} is sealed, so SQL can only test it for equality`);
    };
    return { ...node, rightOperand: this.mark(node.rightOperand, () => column, isEquality ? this.sealText : refuse) };
  }

  /** Marks the text, and the placeholders, in a value or a list of them. */
  private mark(
    node: OperationNode,
    columnAt: (index: number) => string | undefined,
    sealText = this.sealText,
  ): OperationNode {
    const marked = (value: unknown, at: number): unknown =>
      ['string', 'symbol'].includes(typeof value) && !READABLE.test(columnAt(at) ?? 'id')
        ? new Confidential(value, sealText)
        : value;
    if (PrimitiveValueListNode.is(node)) return PrimitiveValueListNode.create(node.values.map(marked));
    if (ValueListNode.is(node)) {
      return ValueListNode.create(node.values.map((item, at) => this.mark(item, () => columnAt(at), sealText)));
    }
    return ValueNode.is(node) && !node.immediate ? ValueNode.create(marked(node.value, 0)) : node;
  }
}

/**
 * Encrypts text on its way to PostgreSQL, and decrypts it on the way back, so that no query has to. The nonce follows
 * from the text, so equal texts stay equal: lookups and unique indexes work, but order and `like` do not.
 */
export class SealedText implements KyselyPlugin {
  private readonly key: Buffer;
  private readonly values: SealValues;

  constructor(databaseKey: Buffer) {
    this.key = deriveKey(databaseKey, 'sealed text');
    const nonceKey = deriveKey(databaseKey, 'sealed text nonces');
    this.values = new SealValues((text) => {
      const nonce = createHmac('sha256', nonceKey).update(text).digest().subarray(0, NONCE_BYTES);
      return PREFIX + seal(this.key, '', Buffer.from(text), nonce).toString('base64');
    });
  }

  transformQuery({ node, queryId }: PluginTransformQueryArgs): RootOperationNode {
    return this.values.transformNode(node, queryId);
  }

  async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    for (const row of result.rows) {
      for (const [column, value] of Object.entries(row)) {
        if (typeof value !== 'string' || !value.startsWith(PREFIX)) continue;
        row[column] = unseal(this.key, '', Buffer.from(value.slice(1), 'base64')).toString();
      }
    }
    return result;
  }
}
