package app.hockeyshifttracker.engine.presentation

import app.hockeyshifttracker.testing.FakeWatch
import app.hockeyshifttracker.testing.generator.GameScript
import kotlinx.coroutines.launch

/** A presenter on the real engine, with a record of its platform requests. */
abstract class PresenterFixture {
    protected val watch = FakeWatch()
    protected val deniedPermissions = mutableSetOf<String>()
    protected val platformRequests = mutableListOf<PlatformRequest>()
    protected var presenter = createPresenter()

    protected val screen get() = presenter.state.value.screen
    protected val activeGame get() = watch.engine.takeSnapshot().activeGame

    protected fun createPresenter(): WatchPresenter {
        val presenter = WatchPresenter(watch.engine, PermissionChecker(apiLevel = 34) { it !in deniedPermissions }, watch.scope)
        watch.scope.launch { presenter.platformRequests.collect(platformRequests::add) }
        return presenter
    }

    protected fun dispatch(vararg actions: WatchAction) = actions.forEach(presenter::dispatch)

    protected fun startGame(script: GameScript = GameScript().sit(10).skate(40).sit(70)) {
        dispatch(WatchAction.Start)
        watch.play(script.build().recording)
    }

    protected fun endGame() = dispatch(WatchAction.RequestEnd, WatchAction.ConfirmEnd)
}
