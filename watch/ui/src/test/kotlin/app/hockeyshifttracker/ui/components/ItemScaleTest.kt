package app.hockeyshifttracker.ui.components

import androidx.compose.ui.geometry.Offset
import androidx.compose.ui.geometry.Rect
import androidx.compose.ui.geometry.Size
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class ItemScaleTest {
    private fun calculateScaleAt(
        top: Float,
        cornerRadius: Float = 24f,
    ) = calculateItemScale(Rect(Offset(-80f, top), Size(160f, 48f)), cornerRadius, circleRadius = 94f)

    @Test
    fun `keeps the full size at the centre`() {
        assertEquals(1f, calculateScaleAt(top = -24f))
    }

    @Test
    fun `shrinks an item whose corners would leave the circle`() {
        assertEquals(0.76f, calculateScaleAt(top = 45f), absoluteTolerance = 0.03f)
    }

    @Test
    fun `treats the top and the bottom alike`() {
        assertEquals(calculateScaleAt(top = 45f), calculateScaleAt(top = -93f))
    }

    @Test
    fun `shrinks square corners more than rounded ones`() {
        assertTrue(calculateScaleAt(top = 30f, cornerRadius = 0f) < calculateScaleAt(top = 30f))
    }
}
