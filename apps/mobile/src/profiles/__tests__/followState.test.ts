import { resolveFollowState } from '../followState';

it.each`
  followState    | approvesFollowers | pendingFollow | expected
  ${'following'} | ${false}          | ${undefined}  | ${'following'}
  ${'none'}      | ${false}          | ${true}       | ${'following'}
  ${'none'}      | ${true}           | ${true}       | ${'requested'}
  ${'following'} | ${true}           | ${true}       | ${'following'}
  ${'requested'} | ${true}           | ${false}      | ${'none'}
`(
  'resolves $followState with approval $approvesFollowers and pending follow $pendingFollow to $expected',
  ({ followState, approvesFollowers, pendingFollow, expected }) => {
    expect(resolveFollowState({ followState, approvesFollowers }, pendingFollow)).toBe(expected);
  },
);
