import {sumAmounts} from '@nightjar/domain';

export interface AmountChoice {
  /** The amounts that the print supports, most likely first. Negative is a discount, and 0 omits the row. */
  amounts: [number, ...number[]];
}

export interface Combination {
  sum: number;
  /** The amounts that replace a first choice, in ascending order of `index`. */
  substitutions: {index: number; amount: number}[];
}

/** Bounds the time, and the probability that a combination matches a total by coincidence. */
const MAX_COMBINATION_COUNT = 96;

export function sumFirstChoices(choices: readonly AmountChoice[]): number {
  return sumAmounts(choices.map(({amounts}) => amounts[0]));
}

/** Picks one amount from each of `choices`, in order of how many first choices are replaced. */
export function listCombinations(
  choices: readonly AmountChoice[],
): Combination[] {
  const alternatives = choices.flatMap(({amounts: [first, ...others]}, index) =>
    others.map(amount => ({index, amount, difference: amount - first})),
  );
  const combinations: Combination[] = [
    {
      sum: sumFirstChoices(choices),
      substitutions: [],
    },
  ];
  // Breadth-first search: the loop also visits the combinations that it appends.
  for (const {sum, substitutions} of combinations) {
    const lastIndex = substitutions[substitutions.length - 1]?.index ?? -1;
    for (const alternative of alternatives.filter(
      ({index}) => index > lastIndex,
    )) {
      if (combinations.length === MAX_COMBINATION_COUNT) {
        return combinations;
      }
      combinations.push({
        sum: sum + alternative.difference,
        substitutions: [...substitutions, alternative],
      });
    }
  }
  return combinations;
}

export function applyCombination<Choice extends AmountChoice>(
  choices: readonly Choice[],
  {substitutions}: Combination,
): (Choice & {amount: number})[] {
  return choices.map((choice, index) => ({
    ...choice,
    amount:
      substitutions.find(substitution => substitution.index === index)
        ?.amount ?? choice.amounts[0],
  }));
}
