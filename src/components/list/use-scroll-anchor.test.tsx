import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { SCREEN_MARGIN } from "@/styles/layout";
import { splitIntoBatches } from "@/utils/collections";

import { useScrollAnchor } from "./use-scroll-anchor";
import { VirtualList } from "./VirtualList";

// phone-setup.ts measures every item at this height.
const ROW_HEIGHT = 100;
const BOOK_IDS = Array.from({ length: 600 }, (_, index) => index);

jest.useFakeTimers();

function Grid({ rowWidth }) {
    const rows = splitIntoBatches(BOOK_IDS, rowWidth / 100);
    const anchorProps = useScrollAnchor(rows, rowWidth, (bookIds) => bookIds);
    return (
        <VirtualList
            testID="grid"
            items={rows}
            estimatedItemHeight={ROW_HEIGHT}
            renderItem={(bookIds) => <Text>{bookIds.join(" ")}</Text>}
            {...anchorProps}
        />
    );
}

function scrollToRow(rowIndex, rowWidth) {
    const layoutMeasurement = { width: rowWidth + 2 * SCREEN_MARGIN };
    fireEvent.scroll(screen.getByTestId("grid"), {
        nativeEvent: { contentOffset: { y: rowIndex * ROW_HEIGHT + 1 }, layoutMeasurement },
    });
}

async function resizeGrid(rowWidth) {
    screen.rerender(<Grid rowWidth={rowWidth} />);
    await act(() => jest.runOnlyPendingTimersAsync());
}

test("shows the first visible book in its new row after a resize", async () => {
    render(<Grid rowWidth={400} />);
    scrollToRow(50, 400);

    await resizeGrid(200);

    expect(screen.getByText("200 201")).toBeOnTheScreen();
});

test("ignores a scroll that the resize causes", async () => {
    render(<Grid rowWidth={400} />);
    scrollToRow(50, 400);

    scrollToRow(10, 200);
    await resizeGrid(200);

    expect(screen.getByText("200 201")).toBeOnTheScreen();
});
