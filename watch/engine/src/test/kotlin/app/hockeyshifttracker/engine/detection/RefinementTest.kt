package app.hockeyshifttracker.engine.detection

import app.hockeyshifttracker.engine.model.Interval
import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.testing.generator.GameOptions
import app.hockeyshifttracker.testing.generator.GameScript
import app.hockeyshifttracker.testing.generator.Player
import app.hockeyshifttracker.testing.generator.SensorOptions
import app.hockeyshifttracker.testing.generator.generateGame
import app.hockeyshifttracker.testing.recording.toSamples
import kotlin.test.Test
import kotlin.test.assertEquals

class RefinementTest {
    private fun GameScript.toSamples(): List<Sample> = build().recording.toSamples()

    private fun GameScript.refine(): List<Interval> = refineShifts(toSamples())

    @Test
    fun `returns no shift for no samples`() {
        assertEquals(emptyList(), refineShifts(emptyList()))
    }

    @Test
    fun `joins 30 s of skating, a 20 s whistle and 25 s of skating into one shift of 75 s`() {
        val shifts = GameScript().sit(20).skate(30).whistle(20).skate(25).sit(60).refine()

        assertShiftsMatch(listOf(Interval(20, 95)), shifts)
    }

    @Test
    fun `keeps two shifts apart when the gap exceeds the stoppage threshold`() {
        val shifts = GameScript().sit(20).skate(30).sit(35).skate(25).sit(60).refine()

        assertShiftsMatch(listOf(Interval(20, 50), Interval(85, 110)), shifts)
    }

    @Test
    fun `ignores 8 s of clapping in the middle of a 3-minute bench`() {
        val shifts = GameScript().skate(40).sit(86).clap(8).sit(86).skate(40).sit(30).refine()

        assertShiftsMatch(listOf(Interval(0, 40), Interval(220, 260)), shifts)
    }

    @Test
    fun `detects gentler shifts after a 3 g collision`() {
        val script = GameScript().sit(20).skate(5).collide().skate(34).sit(90).skate(40, effort = 0.5).sit(90)

        assertShiftsMatch(listOf(Interval(20, 60), Interval(150, 190)), script.refine())
    }

    @Test
    fun `treats isolated skating under 10 s as bench time`() {
        assertEquals(emptyList(), GameScript().sit(60).skate(8).sit(60).refine())
    }

    @Test
    fun `merges skating under 10 s into a neighbour within the stoppage threshold`() {
        val shifts = GameScript().sit(20).skate(30).whistle(15).skate(8).sit(60).refine()

        assertShiftsMatch(listOf(Interval(20, 73)), shifts)
    }

    @Test
    fun `leaves a short gesture after a shift on the bench`() {
        val shifts = GameScript().sit(20).skate(40).sit(20).clap(4).sit(60).refine()

        assertShiftsMatch(listOf(Interval(20, 60)), shifts)
    }

    @Test
    fun `finds no shift in 10 minutes of fidgeting`() {
        assertEquals(emptyList(), GameScript().fidget(600).refine())
    }

    @Test
    fun `detects a player whose strides are a third of the typical amplitude`() {
        val script = GameScript(sensors = SensorOptions(hasHeartRate = false), player = Player(strideAmplitudeMg = 120.0))

        assertShiftsMatch(listOf(Interval(20, 60)), script.sit(20).skate(40).sit(60).refine())
    }

    @Test
    fun `gives the same shifts with a flat heart rate as without one`() {
        val samples = generateGame(seed = 1).recording.toSamples()

        assertEquals(
            refineShifts(samples.map { it.copy(heartRateBpm = null) }),
            refineShifts(samples.map { it.copy(heartRateBpm = 150) }),
        )
    }

    @Test
    fun `creates no shift from heart rate alone`() {
        val samples = generateGame(seed = 1).recording.toSamples()

        assertEquals(emptyList(), refineShifts(samples.map { Sample(motionMg = 8.0, heartRateBpm = it.heartRateBpm) }))
    }

    @Test
    fun `continues a shift across a 10 s sensor gap`() {
        val shifts = GameScript().sit(20).skate(20).dropOut(10).skate(20).sit(60).refine()

        assertShiftsMatch(listOf(Interval(20, 70)), shifts)
    }

    @Test
    fun `ends a shift at a 10-minute sensor gap, after the held seconds`() {
        val shifts = GameScript().sit(20).skate(20).dropOut(600).skate(20).sit(60).refine()

        assertShiftsMatch(listOf(Interval(20, 43), Interval(640, 660)), shifts)
    }

    @Test
    fun `ends the last shift with the samples when the game ends on the ice`() {
        assertShiftsMatch(listOf(Interval(20, 50)), GameScript().sit(20).skate(30).refine())
    }

    @Test
    fun `adapts to a player whose every movement is three times as strong`() {
        val game = generateGame(seed = 2, GameOptions(sensors = SensorOptions(hasHeartRate = false)))

        val samples = game.recording.toSamples().map { it.copy(motionMg = it.motionMg?.times(3)) }

        assertShiftsMatch(game.shifts, refineShifts(samples), toleranceSec = 3)
    }

    @Test
    fun `a rising heart rate confirms a shift whose motion alone is too weak`() {
        val samples = GameScript().sit(120).skate(50).sit(180).toSamples()
        val neutralSecond = Sample(motionMg = 40.0, smoothnessPercent = 100, regularityPercent = 50)
        val weakSamples =
            samples.mapIndexed { second, sample ->
                if (second in
                    120 until 170
                ) {
                    neutralSecond.copy(heartRateBpm = sample.heartRateBpm)
                } else {
                    sample
                }
            }

        assertEquals(emptyList(), refineShifts(weakSamples.map { it.copy(heartRateBpm = null) }))
        assertShiftsMatch(listOf(Interval(120, 170)), refineShifts(weakSamples), toleranceSec = 5)
    }
}
