import { fundingRoutes } from '@bekal/core/funding/routes';
import { portfolioRoutes } from '@bekal/core/portfolio/routes';
import { FAKE_PIN } from '@bekal/dev/fake-api/fake-api';
import { fakeRoute, SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { createSampleListing } from '@bekal/dev/fake-api/funding';
import { createSamplePortfolio } from '@bekal/dev/fake-api/portfolio';
import { screen } from '@testing-library/react-native';
import { createHttp } from '@/services/api/http';
import {
  createFixture,
  enterPin,
  fillField,
  setOnline,
  showScreen,
  startApp,
  tapButton,
  tapControl,
} from './support/app';
import { enterFundingAmount, requestFunding } from './support/funding';

const MULTIPLES_MESSAGE = 'Fund in multiples of 100,000.';

async function reviewPlan(amountText, minYieldText = '4') {
  await startApp();
  await showScreen('NewPlan');
  await fillField('Plan amount', amountText);
  await fillField('Lowest', minYieldText);
  await tapButton('See what matches');
}

test('the fake API refuses a funding that is not a multiple of 100,000', async () => {
  const request = createHttp('https://api.bekal.test').post(
    `/marketplace/${SAMPLE_ID}/fund`,
    { amount: 150_000, pinHash: FAKE_PIN },
    { adapter: createFixture().api.adapter },
  );
  await expect(request).rejects.toMatchObject({
    response: { data: { message: MULTIPLES_MESSAGE } },
  });
});

test('the form shows the multiples rule before the review', async () => {
  await startApp();
  await enterFundingAmount(150_000);
  expect(screen.getByText(MULTIPLES_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('When it comes back')).toBeNull();
});

test('a preset shows what comes back after tax', async () => {
  await startApp();
  await showScreen('FundLoan', { id: SAMPLE_ID });
  await tapControl('radio', '1m');
  expect(screen.getByText('Rp 1,006,375')).toBeOnTheScreen();
});

test('a first funding does not reach the PIN without the risk acknowledgement', async () => {
  const { api } = await startApp();
  api.overrideRoute(
    fakeRoute(fundingRoutes.getListing, () => ({
      ...createSampleListing(api.state),
      isFirstFunding: true,
    })),
  );
  await requestFunding(200_000);
  expect(screen.getByText('Confirm that you understand the risk first.')).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('funding is disabled offline', async () => {
  const fixture = await startApp();
  await enterFundingAmount(200_000);
  await setOnline(fixture, false);
  expect(screen.getByRole('button', { name: /^Fund Rp/ })).toBeDisabled();
});

test('a quick filter keeps the chosen order', async () => {
  const { api } = await startApp();
  await showScreen('Marketplace');
  await tapButton('Sort and filter');
  await tapControl('radio', 'Highest yield');
  await tapButton('Show 1 loan');
  await tapControl('radio', 'Grade A–B');
  expect(api.listRequests(fundingRoutes.listListings).at(-1).query).toMatchObject({
    sort: 'yield',
    lowestGrade: 'B',
  });
});

test('a plan under 1,000,000 is told that it is less spread', async () => {
  await reviewPlan('500000');
  expect(screen.getByText(/less spread/)).toBeOnTheScreen();
});

test('a preview without a match gives the cause', async () => {
  await reviewPlan('1000000', '9,5');
  expect(await screen.findByText(/4\.49%, which is outside your band/)).toBeOnTheScreen();
});

test('the Invest hub states late and defaulted principal', async () => {
  const { api } = await startApp();
  const loanPrincipal = { current: 0, undisbursed: 0, late: 400_000, defaulted: 700_000 };
  api.overrideRoute(
    fakeRoute(portfolioRoutes.getPortfolio, () => ({
      ...createSamplePortfolio(api.state),
      loanPrincipal,
    })),
  );
  await showScreen('InvestHub');
  expect(
    await screen.findByText(/400,000 of your principal is in late.*700,000 is in defaulted/),
  ).toBeOnTheScreen();
});

test('a filled loan shows no funding form', async () => {
  const { api } = await startApp();
  const listing = createSampleListing(api.state);
  api.overrideRoute(
    fakeRoute(fundingRoutes.getListing, () => ({
      ...listing,
      status: 'funded',
      isOpen: false,
      fundedAmount: listing.amount,
    })),
  );
  await showScreen('FundLoan', { id: SAMPLE_ID });
  expect(await screen.findByText('This loan is no longer open for funding.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('a running plan replaces the form for a second one', async () => {
  await reviewPlan('500000');
  await tapButton('Start plan');
  await enterPin();
  await tapButton('See my plan');
  await showScreen('NewPlan');
  expect(await screen.findByText('Your plan is running')).toBeOnTheScreen();
});
