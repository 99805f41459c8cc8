import type { Changes } from '@/core/collections';
import type { Day } from '@/core/dates';
import type { Customer, Payment, Product, Sale } from '@/core/records';
import type { WriteType } from '@/core/writes';
import { startPhone } from '@/dev/headless-phone';
import { syncFully } from '@/dev/sample-shop';
import { saleIntent, type SaleSketch } from '@/dev/sample-shop/intents';
import type { Books } from '@/src/data/books';
import type { ShopDetails } from '@/src/data/lifecycle';
import type { Intent } from '@/src/data/saving';
import type { TestServer, TestStaff, TestUser } from '@/test/support/server';

export interface ShopOptions extends Partial<ShopDetails> {
  /** To fill a shop under Premium first, open it with `true` and call `lapse()` afterwards. */
  premium?: boolean | 'lapsed';
}

type Data<T extends WriteType> = Intent<T>['data'];
/** The id is made up, and the date is today, unless they are given. */
type Sketch<T extends WriteType> = Omit<Data<T>, 'id' | 'date'> & { id?: string; date?: Day };

/** A shop on the real server, and a phone of its owner's with no screen. Each change is synced before it resolves. */
export class TestShop {
  private constructor(
    private readonly server: TestServer,
    readonly owner: TestUser,
    readonly books: Books,
  ) {}

  static async open(server: TestServer, { premium, ...details }: ShopOptions): Promise<TestShop> {
    const owner = await server.openShop(details);
    if (premium) await server.setPremium(owner.email);
    const { books } = await startPhone({ serverUrl: server.url, session: owner.session });
    const shop = new TestShop(server, owner, books);
    await (premium === 'lapsed' ? shop.lapse() : shop.sync());
    return shop;
  }

  sync(): Promise<void> {
    return syncFully(this.books);
  }

  async save(intents: readonly Intent[]): Promise<Changes> {
    await this.sync();
    const changes = await this.books.save(intents);
    await this.sync();
    return changes;
  }

  /** Saves one write of any type, and answers with its record's id. */
  async add<T extends WriteType>(type: T, sketch: Sketch<T>): Promise<string> {
    const data = { date: this.books.today(), ...sketch, id: sketch.id ?? this.books.newId() };
    await this.save([{ type, data } as Intent]);
    return data.id;
  }

  /** `owes` is an opening balance, negative for credit. */
  async addCustomer(
    name: string,
    { owes, ...rest }: Partial<Data<'customer.save'>> & { owes?: string } = {},
  ) {
    const customerId = await this.add('customer.save', { name, ...rest });
    if (owes) await this.add('adjustment.create', { customerId, kind: 'opening', amount: owes });
    return this.books.store.getState().customers.get(customerId) as Customer;
  }

  /** `stock` turns tracking on, which needs Premium. */
  async addProduct(
    name: string,
    price: string,
    { stock, ...rest }: Partial<Data<'product.save'>> & { stock?: string } = {},
  ) {
    const productId = await this.add('product.save', { name, price, trackStock: Boolean(stock), ...rest });
    if (stock && stock !== '0') await this.add('stock.adjust', { productId, qtyDelta: stock });
    return this.books.store.getState().products.get(productId) as Product;
  }

  /** Answers with the sale under its final number. */
  async addSale(sketch: SaleSketch): Promise<Sale> {
    const { store, newId, today, history } = this.books;
    const sale = saleIntent({ id: newId(), date: today(), ...sketch }, store.getState().business!);
    await this.save([sale]);
    return (await history.fact(sale.data.id, sale.data.date)) as Sale;
  }

  async addPayment(customerId: string, amount: string, rest: Partial<Data<'payment.create'>> = {}) {
    const id = await this.add('payment.create', { customerId, amount, method: 'cash', ...rest });
    return (await this.books.history.fact(id)) as Payment;
  }

  /** Invites someone, who signs up and joins. */
  hire(role: 'manager' | 'cashier', terms: Parameters<TestUser['hire']>[0] = {}): Promise<TestStaff> {
    return this.owner.hire({ role, ...terms });
  }

  async lapse(): Promise<void> {
    await this.server.setPremium(this.owner.email, '2000-01-01');
    await this.sync();
  }

  /** Every record that the server now holds, by collection. */
  onServer(): ReturnType<TestUser['pullAll']> {
    return this.owner.pullAll();
  }
}
