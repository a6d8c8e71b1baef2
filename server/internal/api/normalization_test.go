package api

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMultilineStringKeepsInnerLineBreaks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Shy.\nLoves treats.", normalizeString("\nShy.\r\nLoves treats. \n", "multiline"))
}
