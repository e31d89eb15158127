package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import kotlin.math.abs
import kotlin.test.assertTrue

/** Asserts the same number of shifts, with each boundary within [toleranceSec]. */
fun assertShiftsMatch(
    expected: List<Interval>,
    actual: List<Interval>,
    toleranceSec: Int = 1,
) {
    val boundaryErrorsSec = expected.zip(actual) { a, b -> maxOf(abs(a.startSec - b.startSec), abs(a.endSec - b.endSec)) }
    assertTrue(
        expected.size == actual.size && boundaryErrorsSec.all { it <= toleranceSec },
        "expected $expected within $toleranceSec s, received $actual",
    )
}
