import {describe, expect, it} from 'vitest';
import {buildZone} from '../../../test/bodies.js';
import {admin, expectError} from '../../../test/client.js';
import {createZone} from '../../../test/fixtures.js';

const [ring] = buildZone().polygon.coordinates;

describe('/admin/zones', () => {
  it('stores a MultiPolygon', async () => {
    const polygon = {type: 'MultiPolygon', coordinates: [[ring], [ring]]};

    expect(await createZone({polygon})).toMatchObject({polygon});
  });

  it.each([
    ['is not closed', [...ring, [44.6, 33.1]]],
    ['has a latitude of 91', ring.with(1, [44.5, 91])],
    ['has three positions', ring.toSpliced(1, 1)],
  ])('refuses a ring that %s', async (_description, invalidRing) => {
    const zone = buildZone({polygon: {type: 'Polygon', coordinates: [invalidRing]}});

    expectError(await admin.post('/admin/zones', zone), 400, 'validation_failed', 'polygon.coordinates.0');
  });

  it('changes only the fields of the update', async () => {
    const zone = await createZone();

    const response = await admin.patch(`/admin/zones/${zone.id}`, {name: 'الجادرية'});

    expect(response.body).toEqual({...zone, name: 'الجادرية'});
  });
});
