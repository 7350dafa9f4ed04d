import { getStringVertices } from '../../src/utils/stringShape';

test('the string runs through the dots from low to high', () => {
  const dots = [
    { along: 0.8, across: 0.1 },
    { along: 0.2, across: 0.9 },
  ];
  expect(getStringVertices(dots, []).map(({ along }) => along)).toEqual([
    0, 0.2, 0.8, 1,
  ]);
});

test('a released corner settles on the line between its neighbors', () => {
  const vertices = getStringVertices(
    [{ along: 0.5, across: 1 }],
    [{ along: 0.25, across: 0, displacement: 0 }],
  );
  expect(vertices[1]).toEqual({ along: 0.25, across: 0.75 });
});
