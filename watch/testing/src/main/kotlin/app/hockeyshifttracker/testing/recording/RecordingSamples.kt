package app.hockeyshifttracker.testing.recording

import app.hockeyshifttracker.engine.model.Sample
import app.hockeyshifttracker.engine.signal.DEFAULT_HEIGHT_CM
import app.hockeyshifttracker.engine.signal.Sampler

/** Runs the whole recording through a [Sampler]. */
fun Recording.toSamples(heightCm: Double = DEFAULT_HEIGHT_CM): List<Sample> {
    val sampler = Sampler(heightCm)
    replay(sampler)
    sampler.advanceTo(durationMs)
    return sampler.samples
}
