import { getCandidateRegion } from '../candidates';

it('leaves room for a pin and its name around the outermost candidates', () => {
  const region = getCandidateRegion([
    { lat: 53, lng: -6 },
    { lat: 54, lng: -6 },
  ]);

  expect(region).toMatchObject({ lat: 53.2, latDelta: 3 });
});
