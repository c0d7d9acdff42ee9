import { screen } from '@testing-library/react-native';

import { createSampleDinner } from '@/dev/sample-dinners';
import { getDinnerAtom } from '@/store/dinners';
import { savedDishesAtom } from '@/store/saved-dishes';
import { pressButton, pressRadio, typeText } from '@/test/drivers/controls';
import { renderApp, settleApp } from '@/test/render-app';
import { THANKSGIVING_SERVE_AT } from '@/test/times';

const FAILURE_TITLE = "Couldn't read steps, paste the method instead";
const LINK = 'https://recipes.example/pears';
const RECIPE = `Baked pears\nServes 3\n6 pears, halved\nPreheat the oven to 450°F.\nCore the pears.\nBake for 70 minutes.`;
const PAGE =
  '<h1>Baked pears</h1><h2>Ingredients</h2><p>6 pears</p><h2>Method</h2><p>Bake at 450°F for 70 minutes.</p>';

const dinner = createSampleDinner('sunday-roast', THANKSGIVING_SERVE_AT);
const dinnerUrl = `/dinner/${dinner.id}`;

function openImport(setup = {}) {
  return renderApp({ url: `${dinnerUrl}/import`, dinners: [dinner], isUnlocked: true, ...setup });
}

async function readText(text: string) {
  await pressRadio('Paste text');
  await typeText('Recipe text', text);
  await pressButton('Read recipe');
}

async function readLink(link: string) {
  await typeText('Recipe link', link);
  await pressButton('Read recipe');
}

function getAddedDish(app: Awaited<ReturnType<typeof renderApp>>) {
  return app.store.get(getDinnerAtom(dinner.id))?.dishes[dinner.dishes.length];
}

/** Answers with `html`, or stays pending until the request is aborted. */
function mockFetch(html?: string, status = 200) {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => {
    if (html === undefined) await new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));
    const chunks = [{ done: true }, { done: false, value: Buffer.from(html!) }];
    const body = { getReader: () => ({ read: async () => chunks.pop() }) };
    return { ok: status === 200, status, headers: new Map(), body } as unknown as Response;
  });
}

afterEach(() => jest.restoreAllMocks());

describe('the link', () => {
  it('is fetched without cookies and opens the review', async () => {
    const fetchMock = mockFetch(PAGE);
    await openImport();
    await readLink(LINK);
    expect(fetchMock).toHaveBeenCalledWith(LINK, expect.objectContaining({ credentials: 'omit' }));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Baked pears');
  });

  it.each([
    ['an HTTP error', PAGE, 404, /error 404/],
    ['a page without a recipe', '<p>Welcome</p>', 200, /doesn’t seem to have a recipe/],
  ])('is kept after %s, with the cause', async (_case, html, status, cause) => {
    mockFetch(html, status);
    await openImport();
    await readLink(LINK);
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recipe link')).toHaveDisplayValue(LINK);
  });

  it('times out after 15 seconds', async () => {
    mockFetch();
    await openImport();
    await readLink(LINK);
    await settleApp(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByText('The site didn’t answer within 15 seconds.')).toBeOnTheScreen();
  });

  it('can be cancelled without an error', async () => {
    const fetchMock = mockFetch();
    await openImport();
    await readLink(LINK);
    await pressButton('Cancel');
    expect(fetchMock.mock.calls[0][1]?.signal?.aborted).toBe(true);
    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  });

  it('offers pasting when offline', async () => {
    mockFetch();
    await openImport({ isOnline: false });
    await readLink(LINK);
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    await pressButton('Paste the method');
    expect(screen.getByLabelText('Recipe text')).toBeOnTheScreen();
  });

  it('is not fetched unless it is a web link', async () => {
    const fetchMock = mockFetch();
    await openImport();
    await readLink('file:///pears.html');
    expect(screen.getByText(/Enter a web link/)).toBeOnTheScreen();
    expect(fetchMock).not.toHaveBeenCalled();
  });
});

describe('pasted text', () => {
  it.each([
    ['no steps', '6 pears\n1 cup sugar', /no steps/],
    ['too many steps', 'Bake 5 minutes. '.repeat(101), /far more steps/],
  ])('with %s is kept, with the cause', async (_case, text, cause) => {
    await openImport();
    await readText(text);
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue(text);
  });
});

describe('the review', () => {
  it('shows each step beside its source, and marks a guess', async () => {
    await openImport();
    await readText(RECIPE);
    expect(screen.getByText('Bake for 70 minutes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Core the pears.*Time guessed/ })).toBeOnTheScreen();
  });

  it('saves nothing until Confirm', async () => {
    const app = await openImport();
    await readText(RECIPE);
    expect([getAddedDish(app), app.store.get(savedDishesAtom)]).toEqual([undefined, []]);
    await pressButton('Confirm');
    expect(getAddedDish(app)).toMatchObject({ name: 'Baked pears', baseGuests: 3 });
    expect(app.store.get(savedDishesAtom)).toHaveLength(1);
    expect(app.getPathname()).toBe(dinnerUrl);
  });

  it('asks for a missing time instead of confirming', async () => {
    const app = await openImport();
    await readText(RECIPE.replace('for 70 minutes', 'until soft'));
    await pressButton('Confirm');
    expect(getAddedDish(app)).toBeUndefined();
    await typeText('Time', '40');
    await pressButton('Update step');
    await pressButton('Confirm');
    expect(getAddedDish(app)?.steps[1]).toMatchObject({ durationMin: 40, tempF: 450 });
  });

  it('asks for a name', async () => {
    await openImport();
    await readText('Bake at 400°F for 20 minutes.');
    await pressButton('Confirm');
    expect(screen.getByText('Give the dish a name.')).toBeOnTheScreen();
  });

  it('times a per-pound step with the entered weight', async () => {
    const app = await openImport();
    await readText('Holiday ham\n1 ham\nBake at 325°F for 15 minutes per pound.');
    await typeText('Weight', '8');
    await pressButton('Confirm');
    expect(getAddedDish(app)?.steps).toMatchObject([{ durationMin: 120 }, { targetTempF: 145 }]);
  });

  it('saves an edited ingredient', async () => {
    const app = await openImport();
    await readText(RECIPE);
    await pressButton('6 pears');
    await typeText('Amount and ingredient', '2 lb apples');
    await pressButton('Update ingredient');
    await pressButton('Confirm');
    expect(getAddedDish(app)?.ingredients).toMatchObject([{ qty: 2, unit: 'lb', name: 'apples' }]);
  });

  it('undoes the removal of a step', async () => {
    await openImport();
    await readText(RECIPE);
    await pressButton(/^Core the pears/);
    await pressButton('Remove step');
    await screen.findByText('Removed “Core the pears”');
    expect(screen.queryByRole('button', { name: /^Core the pears/ })).toBeNull();
    await pressButton('Undo');
    expect(screen.getByRole('button', { name: /^Core the pears/ })).toBeOnTheScreen();
  });

  it('returns to the pasted text on Start over', async () => {
    await openImport();
    await readText(RECIPE);
    await pressButton('Start over');
    await pressButton('Discard and go back');
    expect(await screen.findByLabelText('Recipe text')).toHaveDisplayValue(RECIPE);
  });
});

describe('an imported dish', () => {
  async function importAndOpen(path: string) {
    const app = await openImport();
    await readText(RECIPE);
    await pressButton('Confirm');
    await app.restart(`${dinnerUrl}/${path}`);
  }

  it('appears in the Timeline', async () => {
    await importAndOpen('timeline');
    expect(screen.getAllByLabelText(/Core the pears/)).not.toHaveLength(0);
  });

  it('clashes with the roast', async () => {
    await importAndOpen('timeline');
    expect(screen.getAllByText(/pears need 450°F/)).not.toHaveLength(0);
  });

  it('appears in Shopping, scaled to the guests', async () => {
    await importAndOpen('shopping');
    expect(
      screen.getByRole('checkbox', { name: new RegExp(`${dinner.guests * 2}.*pears|pears.*${dinner.guests * 2}`, 'i') })
    ).toBeOnTheScreen();
  });
});

describe('access', () => {
  it('shows Unlock to a free user who follows a link', async () => {
    await openImport({ isUnlocked: false });
    expect(screen.getByRole('heading', { name: 'Unlock Ovenbell' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Recipe link')).toBeNull();
  });

  it('refuses a dinner that has been served', async () => {
    await openImport({ dinners: [{ ...dinner, status: 'done' }] });
    expect(screen.getByText('This dinner has been served.')).toBeOnTheScreen();
  });
});
