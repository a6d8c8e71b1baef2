package api

import (
	"bytes"
	"compress/gzip"
	"errors"
	"math/rand/v2"
	"strings"
	"sync"

	"github.com/gofiber/fiber/v2"
)

const (
	// A body under minCompressedBytes fits in TCP's initial window, so compression saves no round trip.
	minCompressedBytes = 8 << 10
	maxPaddingBytes    = 256
)

var gzipWriters = sync.Pool{New: func() any {
	// NewWriterLevel fails only for an invalid level.
	writer, _ := gzip.NewWriterLevel(nil, gzip.BestSpeed)
	return writer
}}

// compressResponse gzips a large body. Fiber's middleware has neither a minimum size nor padding.
func compressResponse(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	body := c.Response().Body()
	if len(body) < minCompressedBytes || !c.Request().Header.HasAcceptEncoding("gzip") {
		return nil
	}
	var compressed bytes.Buffer
	writer := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)
	writer.Reset(&compressed)
	// A snapshot holds invite codes beside names that neighbors choose. Random padding mitigates
	// BREACH, which infers the former from the compressed length.
	writer.Comment = strings.Repeat(" ", rand.IntN(maxPaddingBytes))
	_, err := writer.Write(body)
	if err := errors.Join(err, writer.Close()); err != nil {
		return err
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	c.Vary(fiber.HeaderAcceptEncoding)
	return c.Send(compressed.Bytes())
}
