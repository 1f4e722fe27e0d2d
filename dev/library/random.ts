export interface Random {
    /** Returns an integer from `min` to `max`, inclusive. */
    pickInteger: (min: number, max: number) => number;
    pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Returns a Park-Miller generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
    const modulus = 2 ** 31 - 1;
    let state = seed;

    function pickInteger(min: number, max: number): number {
        state = (state * 48_271) % modulus;
        return min + Math.floor((state / modulus) * (max - min + 1));
    }

    return { pickInteger, pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item };
}
