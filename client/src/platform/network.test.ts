import { phone } from '@test/phone';
import { hasNetwork$ } from './network';

test('a network that is reported again and again counts once, as each would start a sync', () => {
  const heard = [];
  const listening = hasNetwork$.subscribe((hasNetwork) => heard.push(hasNetwork));
  for (const isConnected of [true, true, false, true, true]) phone.setNetwork(isConnected);
  listening.unsubscribe();
  expect(heard).toEqual([true, false, true]);
});
