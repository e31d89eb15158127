package app.hockeyshifttracker.dev.screenshots

import androidx.compose.ui.graphics.toAwtImage
import androidx.compose.ui.test.ExperimentalTestApi
import java.awt.AlphaComposite
import java.awt.RenderingHints
import java.awt.image.BufferedImage
import java.io.File
import javax.imageio.ImageIO

private const val SCROLL_STEP_FRACTION = 0.62f

/** Writes every scene on every display to build/screenshots/watch. A scene that scrolls has several files. */
@OptIn(ExperimentalTestApi::class)
fun main() {
    System.setProperty("java.awt.headless", "true")
    val outputDirectory = File(System.getProperty("project.directory"), "build/screenshots/watch")
    outputDirectory.deleteRecursively()
    val scenes = createScenes()
    for (display in DISPLAYS) {
        val displayDirectory = File(outputDirectory, display.name).apply { mkdirs() }
        for (scene in scenes) {
            var frameCount = 0
            renderScene(scene, display, SCROLL_STEP_FRACTION) {
                val file = File(displayDirectory, "${scene.name}.${++frameCount}.png")
                ImageIO.write(cropToCircle(captureToImage().toAwtImage()), "png", file)
            }
        }
    }
    println("Rendered ${scenes.size} states on ${DISPLAYS.size} displays to $outputDirectory")
}

private fun cropToCircle(image: BufferedImage): BufferedImage {
    val croppedImage = BufferedImage(image.width, image.height, BufferedImage.TYPE_INT_ARGB)
    with(croppedImage.createGraphics()) {
        setRenderingHint(RenderingHints.KEY_ANTIALIASING, RenderingHints.VALUE_ANTIALIAS_ON)
        fillOval(0, 0, image.width, image.height)
        composite = AlphaComposite.SrcIn
        drawImage(image, 0, 0, null)
        dispose()
    }
    return croppedImage
}
