import {describe, expect, it} from 'vitest';
import {clock} from '../../test/clock.js';
import {
  createCourierOnShift,
  createCourierWithOffer,
  createCourierWithOrder,
  createOrder,
  createShift,
} from '../../test/fixtures.js';
import {queryRows} from '../../test/server.js';
import {HOUR_MS} from '../lib/time.js';

describe('the database refuses', () => {
  it('a second running shift for a courier', async () => {
    const courier = await createCourierOnShift();
    clock.advance(8 * HOUR_MS);
    const shift = await createShift(courier);

    const update = queryRows(`update shifts set state = 'on_break' where id = $1`, [shift.id]);

    await expect(update).rejects.toThrow('shifts_one_running_per_courier');
  });

  it('a second current order for a courier', async () => {
    const courier = await createCourierWithOrder('picked_up');
    const order = await createOrder(courier.zoneId);

    const update = queryRows(`update orders set state = 'accepted', courier_id = $1 where id = $2`, [
      courier.id,
      order.id,
    ]);

    await expect(update).rejects.toThrow('orders_one_in_progress_per_courier');
  });

  it('a second pending offer for a courier and an order', async () => {
    const {id, orderId} = await createCourierWithOffer();

    const insert = queryRows('insert into offers (courier_id, order_id, expires_at) values ($1, $2, now())', [
      id,
      orderId,
    ]);

    await expect(insert).rejects.toThrow('offers_one_pending_per_courier_and_order');
  });

  it('a delivered order without a photo', async () => {
    const {orderId} = await createCourierWithOrder('heading_to_customer');

    const update = queryRows(`update orders set state = 'delivered' where id = $1`, [orderId]);

    await expect(update).rejects.toThrow('orders_delivered_has_proof');
  });

  it('a second automatic ledger entry for an order and a kind', async () => {
    const {id, orderId} = await createCourierWithOrder('delivered');

    const insert = queryRows(
      `insert into ledger_entries (courier_id, order_id, kind, amount, currency, at)
       values ($1, $2, 'fee', 1, 'IQD', now())`,
      [id, orderId],
    );

    await expect(insert).rejects.toThrow('ledger_entries_one_automatic_per_order_and_kind');
  });

  it.each(['update ledger_entries set amount = 0', 'delete from ledger_entries', 'truncate ledger_entries'])(
    '%s',
    async statement => {
      await expect(queryRows(statement)).rejects.toThrow('append-only');
    },
  );
});
