import collisionCases from '../../../../rule-cases/scheduleCollisions.json';
import { findScheduleCollision } from '../scheduleCollisions';

test.each(collisionCases)('$title', ({ schedules, collision }) => {
  expect(findScheduleCollision(schedules)).toEqual(
    collision && { ...collision, index: 1 },
  );
});
