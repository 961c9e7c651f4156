import { DEMO_CONTENT, seedDemoLedger } from '../dev/demo/seedDemoLedger';
import { getLedgerSummary } from '../src/database/company';
import { openLedger } from '../src/files/storage/openLedger';
import { createFakeServices } from './fakes/createFakeServices';

test('seeds a ledger with the ended years closed', async () => {
  const services = createFakeServices();
  await seedDemoLedger(services, DEMO_CONTENT);

  const result = await openLedger(services);

  expect(
    result.status === 'open' && (await getLedgerSummary(result.database)),
  ).toMatchObject({
    companyName: 'Atlas Wholesale',
    openYear: 2027,
    customerCount: 40,
  });
});
