import { parseInstruction } from './instruction';

describe('parseInstruction durationMin', () => {
  it.each([
    ['Roast 2 1/2 hours', 150],
    ['Roast 2½ hours', 150],
    ['Roast 2.5 hrs', 150],
    ['Roast 2,5 hrs', 150],
    ['Roast 2 hours 30 minutes', 150],
    ['Roast 2hr 30min', 150],
    ['Roast for two and a half hours', 150],
    ['Brine 24 hours', 1440],
    ['Stew for an hour and a half.', 90],
    ['Rest for half an hour.', 30],
    ['BAKE FOR FORTY-FIVE MINUTES', 45],
    ['Give it another minute.', 1],
    ['Roast for 1 hour 15.', 75],
    ['Stir for 20 seconds.', 1],
    ['Chill overnight.', 480],
  ])('reads the spelling in %j', (text, expected) => {
    expect(parseInstruction(text).durationMin).toBe(expected);
  });

  it.each([
    ['Bake 45 to 55 minutes.', 55],
    ['Bake 45 minutes – 1 hour.', 60],
    ['Bake 1 hr 10-15 mins.', 75],
    ['Simmer a minute or two.', 2],
  ])('takes the upper end of the range in %j', (text, expected) => {
    expect(parseInstruction(text).durationMin).toBe(expected);
  });

  it.each([
    ['Bake 20 minutes, uncover, then bake 10 minutes more.', 30],
    ['Boil 5 minutes. Let it stand 10 minutes in the pot.', 15],
    ['Soften the leek 3 minutes, add wine or stock and simmer 10 minutes.', 13],
    ['Brown the chops 4 minutes per side.', 8],
    ['Grill each side for 3 minutes.', 6],
    ['Bake covered 30 min, uncover, 15 more.', 45],
  ])('adds the consecutive times in %j', (text, expected) => {
    expect(parseInstruction(text).durationMin).toBe(expected);
  });

  it.each([
    ['Cook on low 6 hours or on high 3 hours.', 360],
    ['Chill at least 2 hours and up to 2 days.', 120],
    ['Chill 8 hours to overnight.', 480],
    ['Roast 1 hour, basting every 20 minutes.', 60],
    ['Bake 40 minutes, turning the pan after 20 minutes.', 40],
    ['Bake 25 minutes. If it is pale, give it 5 minutes more.', 25],
    ['Sear 4 minutes a side, 8 minutes in total.', 8],
    ['Roast 15 minutes per pound, about 3 hours.', 180],
    ['Start a timer for 20 minutes and soak the raisins 20 minutes.', 20],
    ['Broil 6 minutes for medium, 2 minutes for very rare.', 6],
    ['Bake 30 minutes or until puffed (mine needed 28 minutes).', 30],
    ['It doubles in 2 hours (roughly), but in winter it may take up to 3 hours.', 120],
  ])('counts one of the times in %j', (text, expected) => {
    expect(parseInstruction(text).durationMin).toBe(expected);
  });

  it.each([
    'Keeps in the fridge for 3 days.',
    'Freeze for up to 2 months.',
    'The dough can be made 6 hours ahead.',
    'Refrigerate leftovers within 2 hours.',
    'Roast 13 minutes per pound.',
    'Roast 13 minutes per pound, uncovered for the last 20 minutes.',
    'Peeled carrots can be kept in a bag overnight.',
    'Leave the pie on the counter, but refrigerate after 2 days.',
    'Roast 20 minutes per 500g, plus 20 minutes.',
    'Boil the pasta 2 minutes less than the box says.',
    'Spread in a 9x13 pan and cut into 12 squares.',
  ])('finds no time in %j', (text) => {
    expect(parseInstruction(text).durationMin).toBeNull();
  });
});

describe('parseInstruction tempF', () => {
  it.each([
    ['Heat the oven to 350°F.', 350],
    ['bake at 375 for an hour', 375],
    ['Bake in a 325 degree oven.', 325],
    ['Preheat to 180°C.', 350],
    ['Set the oven to 170C.', 340],
    ['Oven at 220C/200C fan/gas 7.', 425],
    ['Heat the oven to 160C fan.', 350],
    ['Bake at gas mark 6.', 400],
    ['Heat the oven to 190 degrees.', 375],
    ['Keep warm in a 200 degree oven.', 200],
    ['Keep warm in a 200 oven.', 200],
    ['Bake 1 hr. at 350.', 350],
    ['Reheat, covered, at 350.', 350],
    ['Start at 425 for 30 minutes.', 425],
    ['Give it 2 hours at 325.', 325],
    ['Turn the oven down from 425°F to 350°F.', 350],
  ])('reads the setting in %j', (text, expected) => {
    expect(parseInstruction(text).tempF).toBe(expected);
  });

  it.each([
    'Roast until the thigh reads 165°F.',
    'Bake until the middle reaches 200 degrees.',
    'Heat the oil to 350°F.',
    'Fry in batches. Keep the temperature near 360°F.',
    'Preheat the grill to 450°F.',
    'Boil the syrup 5 minutes at 240°F.',
    'Boil the syrup to 240°F on a candy thermometer.',
    'Bake, rotating the pan 180 degrees halfway.',
    'Add 250 g flour and 2 c sugar.',
  ])('finds no setting in %j', (text) => {
    expect(parseInstruction(text).tempF).toBeNull();
  });

  it('reads the setting when matchAll omits named groups, as on Hermes', () => {
    const { matchAll } = String.prototype;
    const spy = jest.spyOn(String.prototype, 'matchAll').mockImplementation(function (pattern) {
      return Array.from(matchAll.call(this, pattern), (match) => Object.assign(match, { groups: undefined })).values();
    });
    const { tempF } = parseInstruction('Bake at 350°F for 20 minutes.');
    spy.mockRestore();
    expect(tempF).toBe(350);
  });

  it('tells the oven from the internal temperature in one sentence', () => {
    const text = 'Bake at 350°F for 45 to 55 minutes, until the center reads 165°F.';
    expect(parseInstruction(text)).toEqual({ durationMin: 55, tempF: 350 });
  });
});
